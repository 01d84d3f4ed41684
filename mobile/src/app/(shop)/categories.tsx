export { CategoriesScreen as default } from '../../components/catalogue/CategoriesScreen';
