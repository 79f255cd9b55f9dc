import { signInResultSchema } from '@semt/domain';
import axios, { type AxiosError, type AxiosInstance } from 'axios';

export type SignedInClient = AxiosInstance & { session: { sessionToken: string; userId: string } };

/** An HTTP client for a running dev server. A refusal rejects with the server's error in its message. */
export function createDevClient(serverUrl: string, sessionToken?: string): AxiosInstance {
  const client = axios.create({
    baseURL: serverUrl,
    proxy: false,
    headers: { Authorization: sessionToken && `Bearer ${sessionToken}`, 'Accept-Language': 'en' },
  });
  client.interceptors.response.use(null, ({ config, response, message }: AxiosError) => {
    throw new Error(`method=${config?.method} url=${config?.url}: ${message} ${JSON.stringify(response?.data)}`);
  });
  return client;
}

/** Signs in as a user does, with the link in the mail that the dev server recorded. */
export async function signInByMail(serverUrl: string, email: string): Promise<SignedInClient> {
  const guest = createDevClient(serverUrl);
  await guest.post('/auth/magic-link', { email });
  const { data: mails } = await guest.get('/dev/mail', { params: { to: email } });
  const { data } = await guest.post('/auth/verify', { token: /token=([\w-]+)/.exec(mails.items[0].text)?.[1] });

  const { sessionToken, user } = signInResultSchema.parse(data);
  return Object.assign(createDevClient(serverUrl, sessionToken), { session: { sessionToken, userId: user.id } });
}
