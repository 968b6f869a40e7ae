import { corner, size, space, themedStyles } from '../../Theme';

export const useStyles = themedStyles(palette => ({
  fill: { flex: 1 },
  // The last card can scroll clear of the floating button.
  list: { flexGrow: 1, padding: space.m - space.xs, paddingBottom: size.row + space.xl },
  cell: { padding: space.xs },
  banners: { gap: space.s, paddingHorizontal: space.xs },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  cardBody: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
  cardBodyStacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
  vitals: { alignItems: 'flex-end', gap: space.s },
  vitalsStacked: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  // A disabled button is see-through, and a card's words must not show in it.
  floating: {
    position: 'absolute',
    right: space.m,
    bottom: space.m,
    borderRadius: corner.round,
    backgroundColor: palette.page,
  },
}));
