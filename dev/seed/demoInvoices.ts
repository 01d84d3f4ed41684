import { isRefund } from '@muselet/domain';
import type { ShopClient } from '../shopClient';
import type { DemoCustomer } from './demoCustomers';

/** Invoices the two latest sales of each business among `customers`. */
export async function issueDemoInvoices(
  owner: ShopClient,
  customers: readonly DemoCustomer[],
): Promise<void> {
  for (const { id, company, billingAddress, legalId, vatNumber } of customers) {
    if (company === null || billingAddress === null) continue;
    const buyer = { name: company, address: billingAddress, legalId, vatNumber };
    const { sales } = await owner.request('listSales', { customerId: id });
    const latestSales = sales.filter((sale) => !isRefund(sale)).slice(0, 2);
    for (const sale of latestSales.reverse()) await owner.request('issueInvoice', { saleId: sale.id, buyer });
  }
}
