export const protectionSlices = [];

export const protectionReducer = (state = {}) => state;
