import {
  DEMO_FIREBASE,
  EMULATOR_PORTS,
  LOCALHOST,
} from '../emulators/connection';

/** Sets the claim through the Auth emulator's own API, which phone tests can use too. */
export async function makeModerator(uid: string): Promise<void> {
  const emulator = `http://${LOCALHOST}:${EMULATOR_PORTS.auth}`;
  await fetch(
    `${emulator}/identitytoolkit.googleapis.com/v1/projects/${DEMO_FIREBASE.projectId}/accounts:update`,
    {
      method: 'POST',
      headers: {
        Authorization: 'Bearer owner',
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({
        localId: uid,
        customAttributes: '{"moderator":true}',
      }),
    },
  );
}
