export const APP_ID = 'app.ebbline';
