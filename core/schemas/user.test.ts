import { describe, expect, it } from 'vitest';

import { type ProfileInput, profileSchema } from './user';

const PROFILE: ProfileInput = {
  personal: { fullName: 'Dana Ek', position: 'Accountant', phone: '+74951234567' },
  bank: { bankName: 'Northern Bank', accountNumber: '40702810938000000001', bankCode: '044525225' },
  company: { legalName: 'Harbourline', taxId: '7707083893', address: '1 Quay Street' },
};

function parseWithField(section: keyof ProfileInput, field: string, text: string) {
  return profileSchema.safeParse({ ...PROFILE, [section]: { ...PROFILE[section], [field]: text } });
}

describe('profileSchema', () => {
  it.each([
    ['bank', 'accountNumber', '4070 2810 9380 0000 0001'],
    ['bank', 'accountNumber', '40702\u00A0810938000000001\n'],
    ['bank', 'bankCode', '04 45 25 225'],
    ['company', 'taxId', '77-07-083893'],
    ['personal', 'phone', '+7 (495) 123-45-67'],
  ] as const)('reads %s.%s of %j as its clean form', (section, field, text) => {
    expect(parseWithField(section, field, text).data).toEqual(PROFILE);
  });

  it.each([
    ['company', 'taxId', '12345', 'taxId'],
    ['company', 'taxId', '12345678901', 'taxId'],
    ['bank', 'accountNumber', '4070281093800000000', 'accountNumber'],
    ['bank', 'bankCode', '04452522O', 'bankCode'],
    ['bank', 'bankName', '', 'required'],
    ['personal', 'fullName', '  ', 'required'],
    ['personal', 'phone', '123', 'phone'],
  ] as const)('refuses %s.%s of %j', (section, field, text, message) => {
    expect(parseWithField(section, field, text).error?.issues).toMatchObject([
      { path: [section, field], message },
    ]);
  });

  it.each([
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['0049 (0) 30 901820', '004930901820'],
    ['+39 (0)6 6988 4857', '+390669884857'],
    ['(020) 7946 0958', '02079460958'],
  ])('reads the phone number %s as %s', (text, phone) => {
    expect(parseWithField('personal', 'phone', text).data?.personal.phone).toBe(phone);
  });

  it('keeps the line breaks of an address', () => {
    const { data } = parseWithField('company', 'address', '1 Quay Street\r\nBristol');
    expect(data?.company?.address).toBe('1 Quay Street\nBristol');
  });

  it('accepts a tax ID of 12 digits', () => {
    expect(parseWithField('company', 'taxId', '500100732259').success).toBe(true);
  });

  it('reads a blank section as null', () => {
    const bank = { bankName: ' ', accountNumber: '', bankCode: '' };

    expect(profileSchema.parse({ ...PROFILE, bank }).bank).toBeNull();
  });
});
