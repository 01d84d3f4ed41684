export { CashDrawerScreen as default } from '../../components/cash/CashDrawerScreen';
