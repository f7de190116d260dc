/** Exists only in the Auth emulator, which sends no mail: `latestSignInLink` fetches its link. */
export const TEST_LOGIN = { email: 'tester@ebbline.example' };
