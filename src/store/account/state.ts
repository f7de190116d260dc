import { combineReducers } from '@reduxjs/toolkit';
import { NO_ENTITLEMENT } from '../../core/entitlement';
import { entitlementSchema } from '../../core/records/schemas';
import { createStoredSlice } from '../createStoredSlice';

export const storedEntitlement = createStoredSlice('entitlement', entitlementSchema, NO_ENTITLEMENT);

export const accountSlices = [storedEntitlement];

export const accountReducer = combineReducers({ entitlement: storedEntitlement.reducer });
