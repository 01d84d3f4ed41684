import * as account from './account';
import * as auth from './auth';
import * as campaigns from './campaigns';
import * as cash from './cash';
import * as closeDay from './closeDay';
import * as common from './common';
import * as customers from './customers';
import * as dayReport from './dayReport';
import * as errors from './errors';
import * as fieldErrors from './fieldErrors';
import * as imports from './imports';
import * as invoices from './invoices';
import * as items from './items';
import * as loyalty from './loyalty';
import * as menu from './menu';
import * as payment from './payment';
import * as priceLists from './priceLists';
import * as products from './products';
import * as register from './register';
import * as registers from './registers';
import * as sales from './sales';
import * as scanner from './scanner';
import * as shell from './shell';
import * as shop from './shop';
import * as staff from './staff';
import * as statistics from './statistics';
import * as stock from './stock';
import * as sync from './sync';
import * as zReports from './zReports';

// Each module declares `fr` with the type of `en`, so the type checker reports a missing translation.

export const ENGLISH_TEXTS = {
  account: account.en,
  auth: auth.en,
  campaigns: campaigns.en,
  cash: cash.en,
  closeDay: closeDay.en,
  common: common.en,
  customers: customers.en,
  dayReport: dayReport.en,
  errors: errors.en,
  fieldErrors: fieldErrors.en,
  imports: imports.en,
  invoices: invoices.en,
  items: items.en,
  loyalty: loyalty.en,
  menu: menu.en,
  payment: payment.en,
  priceLists: priceLists.en,
  products: products.en,
  register: register.en,
  registers: registers.en,
  sales: sales.en,
  scanner: scanner.en,
  shell: shell.en,
  shop: shop.en,
  staff: staff.en,
  statistics: statistics.en,
  stock: stock.en,
  sync: sync.en,
  zReports: zReports.en,
};

export const FRENCH_TEXTS: typeof ENGLISH_TEXTS = {
  account: account.fr,
  auth: auth.fr,
  campaigns: campaigns.fr,
  cash: cash.fr,
  closeDay: closeDay.fr,
  common: common.fr,
  customers: customers.fr,
  dayReport: dayReport.fr,
  errors: errors.fr,
  fieldErrors: fieldErrors.fr,
  imports: imports.fr,
  invoices: invoices.fr,
  items: items.fr,
  loyalty: loyalty.fr,
  menu: menu.fr,
  payment: payment.fr,
  priceLists: priceLists.fr,
  products: products.fr,
  register: register.fr,
  registers: registers.fr,
  sales: sales.fr,
  scanner: scanner.fr,
  shell: shell.fr,
  shop: shop.fr,
  staff: staff.fr,
  statistics: statistics.fr,
  stock: stock.fr,
  sync: sync.fr,
  zReports: zReports.fr,
};
