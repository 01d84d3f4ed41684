export const MAX_LINE_QTY = 999;
export const MAX_SALE_LINES = 500;
export const MAX_SALE_PAYMENTS = 50;
export const MAX_UNIT_PRICE_CENTS = 10_000_000;
/** The total of the largest possible sale. It bounds every other amount in a request. */
export const MAX_AMOUNT_CENTS = MAX_UNIT_PRICE_CENTS * MAX_LINE_QTY * MAX_SALE_LINES;
export const MAX_CASH_CENTS = 1_000_000_000;
export const MAX_STOCK_DELTA = 1_000_000;
/** The largest value of a PostgreSQL `integer`. */
export const MAX_SERIAL_NUMBER = 2_147_483_647;
export const MAX_ITEMS = 50_000;
export const MAX_CUSTOMERS = 100_000;
export const MAX_PUSH_RECORDS = 200;
export const MAX_PUSH_BYTES = 5 * 1024 * 1024;
export const MAX_NAME_LENGTH = 120;
export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
