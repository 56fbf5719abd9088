// Gallery states of Welcome, sign-in, the code screen and the first profile.

import { createNewUser, createUser } from '../../fixtures';
import type { GalleryState, Interaction } from '../types';

const EMAIL = 'rider@example.org';

type StateParts = Omit<GalleryState, 'id' | 'title'>;

const welcome: StateParts = { session: 'signedOut' };
const codeScreen: StateParts = {
  session: 'signedOut',
  routes: [
    { name: 'Welcome' },
    { name: 'SignInCode', params: { email: EMAIL } },
  ],
};
const firstProfile: StateParts = {
  arrange({ backend }) {
    backend.data.user = createNewUser();
  },
};

function submitEmail(email: string) {
  return async ({ t, typeText, pressButton }: Interaction) => {
    await typeText(t('auth.email.label'), email);
    await pressButton(t('auth.email.submit'));
  };
}

function typeCode(code: string) {
  return ({ t, typeText }: Interaction) => typeText(t('auth.code.label'), code);
}

async function submitProfile(interaction: Interaction, phone: string) {
  const { t, typeText, pressButton } = interaction;
  await typeText(t('profile.contact.name'), 'Test Rider');
  await typeText(t('profile.contact.phone'), phone);
  await pressButton(t('auth.firstProfile.submit'));
}

/** The app takes the server's time from any response. */
async function skipResendDelay({ backend, context }: Interaction) {
  const serverTime = Date.parse(backend.getServerTime()) + 60_000;
  backend.setServerTime(new Date(serverTime).toISOString());
  await context.api.GET('/health');
}

export const states: GalleryState[] = [
  { id: 'welcome', title: 'Welcome', isMain: true, ...welcome },
  {
    id: 'welcome-invalid-email',
    title: 'Invalid e-mail',
    ...welcome,
    interact: submitEmail('rider@example'),
  },
  {
    id: 'welcome-sending',
    title: 'Sending the code',
    ...welcome,
    arrange: ({ backend }) => backend.hangRoute('POST /auth/code'),
    interact: submitEmail(EMAIL),
  },
  {
    id: 'welcome-error',
    title: 'Mail server unavailable',
    ...welcome,
    arrange: ({ backend }) =>
      backend.failRoute('POST /auth/code', 503, { code: 'mail_unavailable' }),
    interact: submitEmail(EMAIL),
  },
  { id: 'welcome-offline', title: 'Offline', ...welcome, isOffline: true },
  { id: 'welcome-expired', title: 'Session expired', session: 'expired' },
  {
    id: 'sign-in',
    title: 'A guest signs in',
    isMain: true,
    session: 'guest',
    routes: [{ name: 'Tabs' }, { name: 'SignIn' }],
  },
  {
    id: 'sign-in-code',
    title: 'Code, with the resend countdown',
    isMain: true,
    ...codeScreen,
    interact: typeCode('318'),
  },
  {
    id: 'sign-in-code-checking',
    title: 'Checking the code',
    ...codeScreen,
    arrange: ({ backend }) => backend.hangRoute('POST /auth/verify'),
    interact: typeCode('318 204'),
  },
  {
    id: 'sign-in-code-wrong',
    title: 'Wrong or expired code',
    ...codeScreen,
    arrange: ({ backend }) =>
      backend.failRoute('POST /auth/verify', 401, { code: 'invalid_code' }),
    interact: typeCode('318204'),
  },
  {
    id: 'sign-in-code-too-many-attempts',
    title: 'Too many attempts',
    ...codeScreen,
    arrange: ({ backend }) =>
      backend.failRoute('POST /auth/verify', 401, {
        code: 'invalid_code',
        reason: 'too_many_attempts',
      }),
    async interact(interaction) {
      await skipResendDelay(interaction);
      await typeCode('318204')(interaction);
    },
  },
  {
    id: 'sign-in-code-resent',
    title: 'New code sent',
    ...codeScreen,
    async interact(interaction) {
      await skipResendDelay(interaction);
      await interaction.pressButton(interaction.t('auth.code.resend'));
    },
  },
  {
    id: 'sign-in-code-offline',
    title: 'Offline',
    ...codeScreen,
    isOffline: true,
    interact: typeCode('318204'),
  },
  { id: 'first-profile', title: 'New rider', isMain: true, ...firstProfile },
  {
    id: 'first-profile-invalid-phone',
    title: 'Invalid phone',
    ...firstProfile,
    async interact(interaction) {
      await interaction.pressRole('checkbox', /./);
      await submitProfile(interaction, '123');
    },
  },
  {
    id: 'first-profile-terms-not-accepted',
    title: 'Terms not accepted',
    ...firstProfile,
    interact: interaction => submitProfile(interaction, '030 23125000'),
  },
  {
    id: 'first-profile-terms-changed',
    title: 'Terms changed',
    isMain: true,
    arrange({ backend }) {
      backend.data.user = createUser({ acceptedTermsVersion: '2026-01' });
    },
  },
];
