import { createKnob } from '../knob';

/** What the user answers when the system asks for any permission. */
export const permissionAnswer = createKnob<'allow' | 'deny'>('permissionAnswer', 'allow');
