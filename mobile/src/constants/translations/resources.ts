import * as auth from './auth';
import * as cash from './cash';
import * as closeDay from './closeDay';
import * as common from './common';
import * as dayReport from './dayReport';
import * as errors from './errors';
import * as fieldErrors from './fieldErrors';
import * as items from './items';
import * as menu from './menu';
import * as payment from './payment';
import * as register from './register';
import * as registers from './registers';
import * as sales from './sales';
import * as scanner from './scanner';
import * as shell from './shell';
import * as shop from './shop';
import * as sync from './sync';
import * as zReports from './zReports';

// Each module declares `fr` with the type of `en`, so the type checker reports a missing translation.

export const ENGLISH_TEXTS = {
  auth: auth.en,
  cash: cash.en,
  closeDay: closeDay.en,
  common: common.en,
  dayReport: dayReport.en,
  errors: errors.en,
  fieldErrors: fieldErrors.en,
  items: items.en,
  menu: menu.en,
  payment: payment.en,
  register: register.en,
  registers: registers.en,
  sales: sales.en,
  scanner: scanner.en,
  shell: shell.en,
  shop: shop.en,
  sync: sync.en,
  zReports: zReports.en,
};

export const FRENCH_TEXTS: typeof ENGLISH_TEXTS = {
  auth: auth.fr,
  cash: cash.fr,
  closeDay: closeDay.fr,
  common: common.fr,
  dayReport: dayReport.fr,
  errors: errors.fr,
  fieldErrors: fieldErrors.fr,
  items: items.fr,
  menu: menu.fr,
  payment: payment.fr,
  register: register.fr,
  registers: registers.fr,
  sales: sales.fr,
  scanner: scanner.fr,
  shell: shell.fr,
  shop: shop.fr,
  sync: sync.fr,
  zReports: zReports.fr,
};
