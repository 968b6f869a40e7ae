import { View } from 'react-native';
import { corner, size, space, themedStyles, useTextScale } from '../Theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  tiles: { id: string; icon: string; title: string; detail?: string }[];
  chosenId: string | null;
  onChoose(id: string): void;
  /** One under the other, for long titles. */
  stacked?: boolean;
}

/** Two across, or one when the text is large or the tiles would not pair up. */
export function ChoiceTiles({ label, tiles, chosenId, onChoose, stacked }: Props) {
  const styles = useStyles();
  const paired = useTextScale() < 1.2 && tiles.length % 2 === 0 && !stacked;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {tiles.map(({ id, icon, title, detail }) => (
        <Tappable
          key={id}
          role="radio"
          aria-checked={id === chosenId}
          onPress={() => onChoose(id)}
          style={[styles.tile, paired && styles.paired, id === chosenId && styles.chosen]}
        >
          <Icon name={icon} size={26} />
          <View style={styles.text}>
            <AppText>{title}</AppText>
            {detail !== undefined && (
              <AppText variant="small" tone="muted">
                {detail}
              </AppText>
            )}
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: {
    flexGrow: 1,
    flexBasis: '100%',
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s + 1,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.card,
  },
  paired: { flexBasis: '45%', minWidth: 152 },
  chosen: {
    padding: space.s,
    borderWidth: 2,
    borderColor: palette.accentLine,
    backgroundColor: palette.accentWash,
  },
  text: { flex: 1 },
}));
