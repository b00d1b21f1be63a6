import { expect, test } from 'vitest';
import { ssoSettingsInput } from './inputs';
import { PRESETS } from './presets';

const sound = {
  ...PRESETS.other,
  enabled: true,
  preset: 'other',
  issuer: 'https://id.school.example/realms/staff',
  clientId: 'desk',
  requiredValues: '',
  admission: 'invited',
  admitClaim: '',
  admitValues: '',
  groupRoles: [],
};

const flawed = (change) =>
  ssoSettingsInput.safeParse({ ...sound, ...change }).error?.issues.map(({ path }) => path.join('.')) ?? [];

test.each([sound.issuer, 'http://localhost:9000', 'http://127.0.0.1:9000/', 'http://[::1]:9000'])(
  '%s is an issuer',
  (issuer) => {
    expect(flawed({ issuer })).toEqual([]);
  },
);

test.each([
  '',
  'id.school.example',
  'http://id.school.example',
  'http://localhost.school.example',
  'file:///etc/hosts',
  'https://name:password@id.school.example',
  'https://id.school.example?tenant=1',
  'https://id.school.example/.well-known/openid-configuration',
  'https://login.microsoftonline.com/common/v2.0',
  'https://login.microsoftonline.com/organizations/v2.0',
])('"%s" is not an issuer', (issuer) => {
  expect(flawed({ issuer })).toEqual(['issuer']);
});

test.each(['google', 'classlink', 'clever'])(
  'the shared issuer of %s needs its tenant claim, under any preset',
  (name) => {
    const { issuer, requiredClaim } = PRESETS[name];
    expect(flawed({ issuer: `${issuer.toUpperCase()}/` })).toEqual(['requiredClaim']);
    expect(flawed({ issuer, requiredClaim: 'email_verified', requiredValues: 'true' })).toEqual(['requiredClaim']);
    expect(flawed({ issuer, requiredClaim, requiredValues: ' , ' })).toEqual(['requiredValues']);
    expect(flawed({ issuer, requiredClaim, requiredValues: 'ours' })).toEqual([]);
  },
);

test('a rule that is half filled in is pointed out', () => {
  expect(flawed({ admission: 'claim' })).toEqual(['admitClaim', 'admitValues']);
  expect(flawed({ requiredValues: 'ours' })).toEqual(['requiredClaim']);
  expect(flawed({ groupsClaim: '', groupRoles: [{ group: 'IT', role: 'admin' }] })).toEqual(['groupsClaim']);
  expect(flawed({ scopes: 'email' })).toEqual(['scopes']);
});
