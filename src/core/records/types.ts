import type * as z from 'zod';
import type * as schemas from './schemas';

export type Tuning = z.infer<typeof schemas.tuningSchema>;
export type Entitlement = z.infer<typeof schemas.entitlementSchema>;

export type Profile = z.infer<typeof schemas.profileSchema>;
export type Preferences = z.infer<typeof schemas.preferencesSchema>;
export type Reason = z.infer<typeof schemas.reasonSchema>;
export type StyleSetting = z.infer<typeof schemas.styleSettingSchema>;
export type BlockRule = z.infer<typeof schemas.blockRuleSchema>;
export type Suggestion = z.infer<typeof schemas.suggestionSchema>;
export type InterruptionEvent = z.infer<typeof schemas.interruptionEventSchema>;
export type SlipEvent = z.infer<typeof schemas.slipEventSchema>;
export type Device = z.infer<typeof schemas.deviceSchema>;

export type SyncedRecord = z.infer<typeof schemas.syncedRecordSchema>;
export type RecordType = SyncedRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<SyncedRecord, { type: Type }>;
