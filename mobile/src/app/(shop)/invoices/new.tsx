export { NewInvoiceScreen as default } from '../../../components/invoices/NewInvoiceScreen';
