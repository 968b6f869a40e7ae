import { Image, View } from 'react-native';
import bounds from '../Assets/Map/bounds.json';
import world from '../Assets/Map/world.png';
import { corner, space, themedStyles, usePalette } from '../Theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const WORLD_WIDTH = 2400;
const MARKER = 40;

/** Points above the equator on the Mercator projection that the image is drawn in. */
const northing = (latitude: number) =>
  (Math.asinh(Math.tan((latitude * Math.PI) / 180)) * WORLD_WIDTH) / (2 * Math.PI);

const worldHeight = northing(bounds.north) - northing(bounds.south);

interface Props {
  latitude: number;
  longitude: number;
  label: string;
  credit: string;
}

/** The bundled world map, moved so that a place lies under the marker in its middle. */
export function StaticMap({ latitude, longitude, label, credit }: Props) {
  const styles = useStyles();
  const { hairline } = usePalette();
  const left = (-(longitude + 180) / 360) * WORLD_WIDTH;
  const top = northing(latitude) - northing(bounds.north);
  // A second copy continues the map across the date line.
  const lefts = [left, left + (longitude < 0 ? -WORLD_WIDTH : WORLD_WIDTH)];
  return (
    <View accessible role="img" aria-label={label} style={styles.sea}>
      <View>
        {lefts.map(each => (
          <Image
            key={each}
            aria-hidden
            source={world}
            tintColor={hairline}
            style={[styles.land, { left: each, top }]}
          />
        ))}
        <View style={styles.marker}>
          <Icon name="map-marker" size={MARKER} tone="bad" />
        </View>
      </View>
      <AppText variant="caption" tone="muted" style={styles.credit}>
        {credit}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  sea: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: palette.well,
  },
  land: { position: 'absolute', width: WORLD_WIDTH, height: worldHeight },
  // The glyph's tip lies a twelfth of its size above its lower edge.
  marker: { position: 'absolute', width: MARKER, left: -MARKER / 2, top: (-MARKER * 11) / 12 },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.s,
    borderTopLeftRadius: corner.control,
    backgroundColor: palette.well,
  },
}));
