import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useIsSignedIn } from '../../Stores/RuntimeProvider';
import { useIsDark, usePalette } from '../../Theme';
import { LinkDialog } from '../SignIn/LinkDialog';
import { AlertTaps } from './AlertTaps';
import { SignedInStack, SignedOutStack } from './Stacks';

const keepDocumentTitle = { enabled: false };

export function Navigation() {
  const dark = useIsDark();
  const { page } = usePalette();
  const signedIn = useIsSignedIn();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={keepDocumentTitle}>
      {signedIn ? <SignedInStack /> : <SignedOutStack />}
      {signedIn && <AlertTaps />}
      <LinkDialog />
    </NavigationContainer>
  );
}
