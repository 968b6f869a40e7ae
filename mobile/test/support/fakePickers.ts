/** The native dialogs of the date and time picker on Android, all answered by `open`. */
export const fakePickers = open =>
  Object.fromEntries(
    ['Date', 'Time', 'MaterialDate', 'MaterialTime'].map(name => [`RNC${name}Picker`, { open }]),
  );
