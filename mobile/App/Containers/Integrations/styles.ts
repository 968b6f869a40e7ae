import { corner, space, themedStyles } from '../../Theme';

export const useStyles = themedStyles(palette => ({
  card: {
    gap: space.s,
    padding: space.m,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingBottom: space.xs },
  fill: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  figure: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: '45%',
    maxWidth: '100%',
    padding: space.s + space.xs,
    borderRadius: corner.control,
    backgroundColor: palette.well,
  },
  trigger: {
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  triggerTitle: { flexDirection: 'row', alignItems: 'center', gap: space.s },
}));
