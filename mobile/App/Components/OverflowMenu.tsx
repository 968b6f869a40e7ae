import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Menu, MenuOption, MenuOptions, MenuTrigger } from 'react-native-popup-menu';
import { corner, raised, size, space, themedStyles } from '../Theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export interface MenuEntry {
  icon: string;
  label: string;
  onPress: () => void;
}

export function OverflowMenu({ entries }: { entries: MenuEntry[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Menu>
      <MenuTrigger
        customStyles={{
          TriggerTouchableComponent: Tappable,
          triggerTouchable: { 'aria-label': t('common.menu') },
          triggerWrapper: styles.trigger,
        }}
      >
        <Icon name="dots-vertical" size={size.rowIcon} tone="onTopBar" />
      </MenuTrigger>
      <MenuOptions
        customStyles={{ optionsContainer: styles.sheet, OptionTouchableComponent: Tappable }}
      >
        {entries.map(({ icon, label, onPress }) => (
          <MenuOption key={label} onSelect={() => onPress()}>
            <View style={styles.entry}>
              <Icon name={icon} />
              <AppText style={styles.label}>{label}</AppText>
            </View>
          </MenuOption>
        ))}
      </MenuOptions>
    </Menu>
  );
}

const useStyles = themedStyles(palette => ({
  trigger: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sheet: {
    ...raised,
    width: 280,
    marginTop: size.touch,
    paddingVertical: space.xs,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  entry: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.s,
  },
  label: { flex: 1 },
}));
