import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** Rows that belong together, with no gaps between them. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View>
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="small" tone="muted">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
