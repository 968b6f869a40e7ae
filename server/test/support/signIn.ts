import { createClient } from './client';

/** Signs in as the owner of the address's household. Gives a client, with its `caller`. */
export async function signIn(server, email) {
  server.authenticate = async request => {
    const name = request.headers.authorization?.replace('Bearer ', '');
    if (!name) {
      throw Object.assign(new Error('Sign in first.'), { statusCode: 401 });
    }
    return { accountId: name, userId: name, deviceId: name, role: 'owner' };
  };
  const caller = { accountId: email, userId: email, deviceId: email, role: 'owner' };
  return { ...createClient(server.url, email), caller };
}
