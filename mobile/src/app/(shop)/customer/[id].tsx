export { CustomerDetailScreen as default } from '../../../components/customers/CustomerDetailScreen';
