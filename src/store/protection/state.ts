import { combineReducers } from '@reduxjs/toolkit';
import * as z from 'zod';
import { pendingChangeSchema } from '../../core/protection/coolingOff';
import { createStoredSlice } from '../createStoredSlice';

export const pendingChanges = createStoredSlice('pendingChanges', z.array(pendingChangeSchema), []);

export const protectionSlices = [pendingChanges];

export const protectionReducer = combineReducers({ pending: pendingChanges.reducer });
