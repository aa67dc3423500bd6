import { api } from '@water/core';
import type { AuthProvider, HttpError } from 'react-admin';
import { deviceToken } from './device-token';
import { request, savedTokens } from './request';

export const authProvider: AuthProvider = {
  async login(entry: { phone: string; code: string; name?: string }) {
    const {
      user,
      deviceToken: known,
      ...tokens
    } = await request(api.verifySmsCode, { ...entry, deviceToken: deviceToken.read() });
    deviceToken.keep(known);
    savedTokens.keep(tokens);
    if (user.role === 'admin') return;
    try {
      // Signing in here is how an invited admin accepts.
      const invitation = (await request(api.listMyInvitations)).items.find(
        ({ role }) => role === 'admin',
      );
      if (!invitation) throw new Error('This number is not an admin. Ask an admin to invite it');
      await request(api.acceptInvitation, { id: invitation.id });
    } catch (error) {
      await authProvider.logout({});
      throw error;
    }
  },
  async logout() {
    if (savedTokens.read()) await request(api.signOut).catch(() => undefined);
    savedTokens.keep(null);
  },
  async checkAuth() {
    if (!savedTokens.read()) throw { message: false };
  },
  async checkError({ status }: HttpError) {
    if (status === 401 || status === 403) throw new Error('Please sign in again');
  },
};
