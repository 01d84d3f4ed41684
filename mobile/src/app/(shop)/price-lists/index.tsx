export { PriceListsScreen as default } from '../../../components/priceLists/PriceListsScreen';
