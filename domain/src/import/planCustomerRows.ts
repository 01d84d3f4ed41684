import { z } from 'zod';
import { toSearchWords } from '../catalogue/search';
import { omitUndefined, pickChangedFields } from '../common/collections';
import { compactParts, foldText, joinParts } from '../common/text';
import {
  createBlankCustomer,
  customerFieldsSchema,
  hasWithdrawnConsent,
  type Customer,
  type CustomerFields,
} from '../customer/customer';
import { normalizePhone } from '../customer/phone';
import { MAX_NAME_LENGTH } from '../limits';
import type { PriceList } from '../pricing/priceList';
import type { SyncRecord } from '../sync/records';
import { parseIntegerCell, type CellResult } from './cellNumbers';
import {
  createTextParser,
  dropZeroFraction,
  parseLegalIdCell,
  parsePhoneCell,
  parseYesNoCell,
} from './cellValues';
import { forEachInTurns } from './forEachInTurns';
import type { Cell, ImportContext, ImportField, RowPlan } from './importTypes';
import { KeyIndex } from './keyIndex';
import type { RowReader } from './rowReader';

const { shape } = customerFieldsSchema;

function readCustomerRow(reader: RowReader, priceLists: readonly PriceList[]): Partial<CustomerFields> {
  /** Reads a value that several columns make up. A refusal names `field`. */
  function readJoined<Value>(field: ImportField, schema: z.ZodType<Value>, text: string): Value | undefined {
    if (text === '') return undefined;
    const result = createTextParser(schema)(text, '');
    if ('value' in result) return result.value;
    reader.refuseField(field, result.code);
    return undefined;
  }

  function parsePriceListCell(cell: Cell): CellResult<string> {
    const priceList = priceLists.find(({ name }) => foldText(name) === foldText(String(cell)));
    return priceList === undefined ? { code: 'unknown_price_list' } : { value: priceList.id };
  }

  const fullName = joinParts([reader.getText('firstName'), reader.getText('name')], ' ');
  const town = joinParts([dropZeroFraction(reader.getText('postalCode')), reader.getText('city')], ' ');
  return omitUndefined({
    name: readJoined('name', shape.name, fullName),
    email: reader.readValue('email', createTextParser(shape.email)),
    phone: reader.readValue('phone', parsePhoneCell),
    marketingConsent: reader.readValue('marketingConsent', parseYesNoCell),
    priceListId: reader.readValue('priceList', parsePriceListCell),
    notes: reader.readValue('notes', createTextParser(shape.notes)),
    company: reader.readValue('company', createTextParser(shape.company)),
    billingAddress: readJoined(
      'billingAddress',
      shape.billingAddress,
      joinParts([reader.getText('billingAddress'), town], '\n'),
    ),
    legalId: reader.readValue('legalId', parseLegalIdCell),
    vatNumber: reader.readValue('vatNumber', createTextParser(shape.vatNumber)),
  });
}

/** Returns the keys that identify a customer, strongest first. A household can share a phone, so it goes with the name. */
function listIdentityKeys({ email, phone, name }: Partial<CustomerFields>): string[] {
  const nameKey = toSearchWords(name ?? '')
    .sort()
    .join(' ');
  return compactParts([
    email && `email:${email}`,
    phone && `phone:${normalizePhone(phone)}:${nameKey}`,
    nameKey && `name:${nameKey}`,
  ]);
}

function hasConflictingContact(customer: Customer, { email, phone }: Partial<CustomerFields>): boolean {
  if (email && customer.email) return email !== customer.email;
  return Boolean(phone && customer.phone && normalizePhone(phone) !== normalizePhone(customer.phone));
}

/** Returns the function that plans each row of one file, in order. */
export async function createCustomerRowPlanner(
  context: ImportContext,
): Promise<(reader: RowReader) => RowPlan> {
  const { shop, customers, priceLists, now, memberId, createId } = context;
  const index = new KeyIndex<Customer>(listIdentityKeys);
  await forEachInTurns(context, customers, (customer) => index.saveEntry(customer));
  const plannedIds = new Set<string>();
  const unsubscribedEmails = new Set(
    customers.filter(hasWithdrawnConsent).flatMap(({ email }) => email ?? []),
  );

  function findMatches(reader: RowReader, fields: Partial<CustomerFields>): Customer[] {
    const customerWithId = index.findById(reader.getText('id'));
    if (customerWithId !== undefined) return [customerWithId];
    for (const key of listIdentityKeys(fields)) {
      const matches = index.findByKey(key).filter((customer) => !hasConflictingContact(customer, fields));
      if (matches.length > 0) return matches;
    }
    return [];
  }

  /** An unsubscribe holds for the customer, and for any other customer with the same address. */
  function isUnsubscribed(customer: Customer): boolean {
    return (
      hasWithdrawnConsent(customer) ||
      (!customer.marketingConsent && unsubscribedEmails.has(customer.email ?? ''))
    );
  }

  function planUpdate(customer: Customer, fields: Partial<CustomerFields>): RowPlan {
    plannedIds.add(customer.id);
    const { email = customer.email } = fields;
    const changes = pickChangedFields(
      isUnsubscribed({ ...customer, email }) ? { ...fields, marketingConsent: false } : fields,
      customer,
    );
    index.saveEntry({ ...customer, ...changes });
    const edit = { ...changes, id: customer.id, updatedAt: now };
    return {
      isNew: false,
      records: Object.keys(changes).length === 0 ? [] : [{ type: 'customer', data: edit }],
    };
  }

  /** Points are an opening balance: they apply to a new customer only. */
  function planCreation(reader: RowReader, fields: Partial<CustomerFields>, points: number): RowPlan {
    const edit = { ...fields, id: createId(), updatedAt: now };
    const blankCustomer = createBlankCustomer(edit, shop.id);
    if (blankCustomer === null) return reader.refuseField('name', 'required');
    plannedIds.add(edit.id);
    index.saveEntry({ ...blankCustomer, ...edit });
    const records: SyncRecord[] = [{ type: 'customer', data: edit }];
    if (points !== 0)
      records.push({
        type: 'pointsAdjustment',
        data: { id: createId(), customerId: edit.id, delta: points, reason: '', at: now, memberId },
      });
    return { isNew: true, records };
  }

  return (reader) => {
    const fields = readCustomerRow(reader, priceLists);
    const points = reader.readValue('points', parseIntegerCell) ?? 0;
    if (reader.refusal !== null) return reader.refusal;

    // A mailing list or a list of businesses may have no name column.
    const namedFields = omitUndefined({
      ...fields,
      name: fields.name ?? fields.company ?? fields.email?.slice(0, MAX_NAME_LENGTH),
    });
    const matches = findMatches(reader, namedFields);
    const [customer] = matches;
    const keyField = fields.email ? 'email' : 'name';
    if (matches.length > 1) return reader.refuseField(keyField, 'several_matches');
    if (customer === undefined) return planCreation(reader, namedFields, points);
    if (plannedIds.has(customer.id)) return reader.refuseField(keyField, 'duplicate_row');
    // A stored foreign number can look like a French one that has lost its leading 0.
    const hasStoredPhone = reader.getText('phone') === customer.phone;
    return planUpdate(customer, hasStoredPhone ? { ...fields, phone: customer.phone } : fields);
  };
}
