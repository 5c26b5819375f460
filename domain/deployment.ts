/** Where the functions run. Keep it near the Firestore database. */
export const FUNCTIONS_REGION = 'us-central1';
