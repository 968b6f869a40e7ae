import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The address being signed in, kept so that it is still filled in after a sign-out or a link. */
export const signInDraft = createSlice({
  name: 'signInDraft',
  initialState: { email: '' },
  reducers: {
    emailTyped(state, { payload }: PayloadAction<string>) {
      state.email = payload;
    },
  },
});
