// Gallery states of the Profile tab, its settings, and help and legal.

import { queryKeys } from '../../../src/services/queryKeys';
import { createBookedRide, createProfileRoutes, RIDE_ID } from '../../fixtures';
import type { GalleryState, Interaction } from '../types';

const routes = createProfileRoutes();
const editRoutes = createProfileRoutes({ name: 'EditProfile' });
const notificationRoutes = createProfileRoutes({ name: 'Notifications' });
const accountRoutes = createProfileRoutes({ name: 'AccountData' });
const termsRoutes = createProfileRoutes({
  name: 'Legal',
  params: { page: 'terms' },
});

function pressSignOut({ t, pressButton }: Interaction) {
  return pressButton(t('profile.signOut.action'));
}

function pressExport({ t, pressButton }: Interaction) {
  return pressButton(t('profile.account.export'));
}

function pressDelete({ t, pressButton }: Interaction) {
  return pressButton(t('profile.account.delete'));
}

function reloadUser({ context }: Interaction) {
  void context.queryClient.resetQueries({ queryKey: queryKeys.user });
}

const tabStates: GalleryState[] = [
  { id: 'profile', title: 'Signed in', isMain: true, routes },
  {
    id: 'profile-guest',
    title: 'Guest',
    isMain: true,
    session: 'guest',
    routes,
  },
  {
    id: 'profile-loading',
    title: 'Loading',
    routes,
    arrange: ({ backend }) => backend.hangRoute('GET /me'),
    interact: async interaction => reloadUser(interaction),
  },
  {
    id: 'profile-error',
    title: 'Failed to load',
    routes,
    arrange: ({ backend }) =>
      backend.failRoute('GET /me', 500, { code: 'internal_error' }),
    interact(interaction) {
      reloadUser(interaction);
      return interaction.waitForText(interaction.t('common.retry'));
    },
  },
  { id: 'profile-offline', title: 'Offline', isOffline: true, routes },
  {
    id: 'profile-sign-out-ride',
    title: 'Signing out during a ride',
    ride: createBookedRide(),
    routes,
    interact: pressSignOut,
  },
  {
    id: 'profile-sign-out-rating',
    title: 'Signing out with a queued rating',
    isOffline: true,
    routes,
    arrange: ({ context }) =>
      context.stores.ratingQueue
        .getState()
        .addRating({ rideId: RIDE_ID, rating: { stars: 4 } }),
    interact: pressSignOut,
  },
  { id: 'profile-edit', title: 'Edit', isMain: true, routes: editRoutes },
  {
    id: 'profile-edit-invalid',
    title: 'Invalid phone',
    routes: editRoutes,
    async interact({ t, typeText, pressButton }) {
      await typeText(t('profile.contact.phone'), '123');
      await pressButton(t('common.save'));
    },
  },
  {
    id: 'profile-edit-offline',
    title: 'Failed to save',
    isOffline: true,
    routes: editRoutes,
    interact: ({ t, pressButton }) => pressButton(t('common.save')),
  },
  {
    id: 'profile-edit-discard',
    title: 'Leaving with unsaved changes',
    routes: editRoutes,
    async interact({ t, typeText, pressButton }) {
      await typeText(t('profile.contact.name'), 'Test');
      await pressButton(t('common.back'));
    },
  },
];

const settingStates: GalleryState[] = [
  {
    id: 'profile-language',
    title: 'Language',
    routes: createProfileRoutes({ name: 'Language' }),
  },
  {
    id: 'profile-appearance',
    title: 'Appearance',
    isMain: true,
    routes: createProfileRoutes({ name: 'Appearance' }),
  },
  {
    id: 'profile-notifications',
    title: 'Notifications',
    isMain: true,
    routes: notificationRoutes,
    interact: ({ t, pressRole }) =>
      pressRole('switch', t('profile.notifications.reminders.title')),
  },
  {
    id: 'profile-notifications-not-asked',
    title: 'Permission not asked yet',
    routes: notificationRoutes,
    arrange: ({ platform }) =>
      platform.notifications.setPermission('undetermined'),
  },
  {
    id: 'profile-notifications-refused',
    title: 'Permission refused',
    routes: notificationRoutes,
    arrange: ({ platform }) => platform.notifications.setPermission('denied'),
  },
];

const legalStates: GalleryState[] = [
  {
    id: 'profile-help',
    title: 'Help and legal',
    isMain: true,
    routes: createProfileRoutes({ name: 'Help' }),
  },
  ...(['terms', 'privacy', 'imprint', 'credits'] as const).map(page => ({
    id: `profile-legal-${page}`,
    title: `Legal page: ${page}`,
    routes: createProfileRoutes({ name: 'Legal', params: { page } }),
  })),
  {
    id: 'profile-legal-loading',
    title: 'Loading',
    routes: termsRoutes,
    arrange: ({ backend }) => backend.hangRoute('GET /legal'),
  },
  {
    id: 'profile-legal-offline',
    title: 'Offline, nothing stored',
    isOffline: true,
    routes: termsRoutes,
  },
];

const accountStates: GalleryState[] = [
  {
    id: 'profile-account',
    title: 'Your data and account',
    isMain: true,
    routes: accountRoutes,
  },
  {
    id: 'profile-account-exporting',
    title: 'Preparing the export',
    routes: accountRoutes,
    arrange: ({ backend }) => backend.hangRoute('GET /me/export'),
    interact: pressExport,
  },
  {
    id: 'profile-account-export-offline',
    title: 'Failed to export',
    isOffline: true,
    routes: accountRoutes,
    interact: pressExport,
  },
  {
    id: 'profile-account-delete',
    title: 'Confirm deletion',
    isMain: true,
    routes: accountRoutes,
    interact: pressDelete,
  },
  {
    id: 'profile-account-delete-blocked',
    title: 'Deletion blocked by a ride',
    ride: createBookedRide(),
    routes: accountRoutes,
    interact: pressDelete,
  },
];

export const states = [
  ...tabStates,
  ...settingStates,
  ...legalStates,
  ...accountStates,
];
