import { createSlice } from '@reduxjs/toolkit';

export const checkInQueueSlice = createSlice({
  name: 'checkInQueue',
  initialState: {},
  reducers: {},
});
