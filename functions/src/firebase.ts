import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { FUNCTIONS_REGION } from '../../domain/deployment';

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 20 });

const app = initializeApp();

export const auth = getAuth(app);
export const db = getFirestore(app);
db.settings({ ignoreUndefinedProperties: true });
