import { type RGB, rgb } from 'pdf-lib';

export interface Company {
  name: string;
  address: string;
  /** The colour of its letterhead. */
  color: RGB;
}

/** All of these, and their town, are fictional. */
export const COMPANIES = {
  harbourline: {
    name: 'Harbourline Trading Ltd',
    address: '12 Capstan Quay, Port Ansley',
    color: rgb(0.04, 0.3, 0.39),
  },
  carrier: {
    name: 'Nordvik Lines',
    address: '3 North Mole Road, Port Ansley',
    color: rgb(0.07, 0.2, 0.47),
  },
  landlord: {
    name: 'Stonequay Estates',
    address: '40 Exchange Street, Port Ansley',
    color: rgb(0.42, 0.16, 0.2),
  },
  engineer: {
    name: 'Brandt Engineering',
    address: '7 Foundry Lane, Port Ansley',
    color: rgb(0.7, 0.29, 0.05),
  },
  packager: {
    name: 'Kestrel Packaging',
    address: '18 Millrace Park, Port Ansley',
    color: rgb(0.09, 0.4, 0.27),
  },
  consultant: {
    name: 'Alder & Finch Advisory',
    address: '5 Chandlers Court, Port Ansley',
    color: rgb(0.29, 0.2, 0.48),
  },
  authority: {
    name: 'Port Ansley Harbour Authority',
    address: 'Custom House, 1 The Strand, Port Ansley',
    color: rgb(0.2, 0.25, 0.33),
  },
} satisfies Record<string, Company>;
