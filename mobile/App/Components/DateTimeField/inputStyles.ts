import { corner, size, space, themedStyles } from '../../Theme';

export const useInputStyles = themedStyles(palette => ({
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.control,
  },
  invalid: { borderColor: palette.bad },
  value: { flex: 1 },
  /** iOS draws a control of its own. */
  bare: { minHeight: size.touch, alignItems: 'flex-start', justifyContent: 'center' },
}));
