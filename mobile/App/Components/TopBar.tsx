import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../Theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OverflowMenu, type MenuEntry } from './OverflowMenu';

export interface TopBarProps {
  title: string;
  onBack?: () => void;
  menu?: MenuEntry[];
}

export const TopBar = memo(function TopBarOf({ title, onBack, menu }: TopBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.ground}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              tone="onTopBar"
              onPress={() => onBack()}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant="heading"
          tone="onTopBar"
          centered
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.side}>{menu && <OverflowMenu entries={menu} />}</View>
      </View>
    </SafeAreaView>
  );
});

const useStyles = themedStyles(palette => ({
  ground: { backgroundColor: palette.topBar },
  bar: {
    minHeight: size.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  side: { width: size.touch },
  title: { flex: 1 },
}));
