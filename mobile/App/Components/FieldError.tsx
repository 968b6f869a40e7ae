import { AppText } from './AppText';

export function FieldError({ message }: { message?: string | null }) {
  return message ? (
    <AppText role="alert" variant="small" tone="bad">
      {message}
    </AppText>
  ) : null;
}
