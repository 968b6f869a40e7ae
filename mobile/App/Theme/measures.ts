export const space = { xs: 4, s: 8, m: 16, l: 24, xl: 32 } as const;

export const corner = { control: 6, card: 12, round: 999 } as const;

export const size = {
  topBar: 54,
  button: 50,
  touch: 44,
  row: 56,
  rowIcon: 30,
  /** Forms stay narrow on a tablet; charts and cards use the width. */
  formWidth: 560,
  wideWidth: 1100,
} as const;

export const raised = { boxShadow: '0 3px 10px #00000047' } as const;
