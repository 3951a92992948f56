import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { signedOut } from './session';

export const connection = createSlice({
  name: 'connection',
  initialState: 'connecting',
  reducers: { wentOnline: () => 'online', wentOffline: () => 'offline' },
  extraReducers: (builder) => builder.addCase(signedOut, () => 'connecting'),
});

export const { wentOnline, wentOffline } = connection.actions;

export const useIsOffline = () => useSelector((state) => state.connection === 'offline');
