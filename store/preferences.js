import { createSlice } from '@reduxjs/toolkit';

/** Settings of the device, which outlive a sign-out. */
export const preferences = createSlice({
  name: 'preferences',
  initialState: { language: null },
  reducers: { languageChosen: (state, { payload }) => ({ ...state, language: payload }) },
  selectors: { selectChosenLanguage: (state) => state.language },
});

export const { languageChosen } = preferences.actions;
export const { selectChosenLanguage } = preferences.selectors;
