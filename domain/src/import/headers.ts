import { foldText } from '../common/text';
import { MAX_NAME_LENGTH } from '../limits';
import { EXPORTED_STOCK_LABELS } from './fieldLabels';
import type { Cell, CustomerImportField, ImportField, ImportKind, ItemImportField } from './importTypes';

const IGNORED_WORDS = new Set([
  'de',
  'du',
  'des',
  'd',
  'l',
  'la',
  'le',
  'en',
  'of',
  'the',
  'n',
  'no',
  'numero',
  'number',
  'eur',
  'euro',
  'euros',
  'unitaire',
  'unit',
  'ml',
  'cl',
  's',
]);

// Each field's headers after `normalizeHeader`, separated by |. Of two columns for one field, the earlier header wins.
const ITEM_HEADERS: Record<ItemImportField, string> = {
  name: 'name|nom|designation|libelle|item name|product name|nom produit|nom article|nom vin|intitule|produit|article|product|item|cuvee|vin|wine|title|titre|appellation',
  price:
    'price incl vat|prix vente ttc|prix ttc|pv ttc|pvttc|pu ttc|tarif ttc|prix public ttc|prix public|selling price incl vat|price inc vat|prix vente|selling price|sale price|retail price|price|prix|pv|tarif|default price|prix par defaut',
  priceExcludingVat:
    'prix vente ht|prix public ht|pv ht|pvht|prix ht|pu ht|tarif ht|price excl vat|selling price excl vat|price ex vat|price ht|net price',
  cost: 'cost excl vat|prix achat ht|pa ht|paht|achat ht|cout ht|cout achat ht|prix achat|cout achat|prix revient|cost price|purchase price|cost|cout|purchase cost|pa|achat',
  costIncludingVat: 'prix achat ttc|pa ttc|achat ttc|cout ttc|cost incl vat',
  vatRate: 'vat rate|taux tva|tva|vat|tax rate|taxe|tax',
  stockQty:
    'stock|in stock|quantite stock|qte stock|stock actuel|stock initial|opening stock|stock quantity|stock qty|on hand|quantite|qte|quantity|qty',
  reorderLevel:
    'reorder level|seuil alerte|stock alerte|seuil|stock mini|stock min|stock minimum|low stock|stock faible|stock bas|minimum stock',
  producer: 'producer|producteur|domaine|vigneron|marque|brand|winery|brasserie|brewery|maison|chateau',
  vintage: 'vintage|millesime|mill|annee|year',
  volume: 'volume|contenance|centilisation|format|size|capacite',
  barcode:
    'barcode|bar code|code barres|code barre|codebarre|code a barres|ean|ean13|ean 13|code ean|gtin|gencod|gencode|upc',
  category: 'category|categorie|famille|rayon',
  type: 'type|type produit|product type',
  wineColor: 'colour|color|couleur',
  archived: 'archived|archive',
  id: 'muselet id',
};

const CUSTOMER_HEADERS: Record<CustomerImportField, string> = {
  name: 'name|nom|customer name|nom client|full name|nom complet|nom prenom|nom et prenom|last name|surname|nom famille|client|customer',
  firstName: 'first name|prenom',
  email: 'email|e mail|mail|courriel|adresse email|adresse e mail|adresse mail|email address',
  phone: 'phone|telephone|tel|portable|mobile|telephone portable',
  marketingConsent:
    'marketing consent|consentement marketing|consent|consentement|newsletter|opt in|optin|accepts marketing|accepts email marketing|marketing',
  points: 'points|points balance|opening points|loyalty points|points fidelite|solde points',
  priceList: 'price list|tarif|liste prix|grille tarifaire',
  company: 'company|societe|entreprise|raison sociale',
  billingAddress: 'billing address|adresse facturation|address|adresse',
  postalCode: 'postal code|postcode|zip|code postal|cp',
  city: 'city|ville|commune',
  legalId: 'legal id|legal id siret|siret|siren',
  vatNumber: 'vat|tva|tva intracommunautaire|tva intracom',
  notes: 'notes|note|commentaire|commentaires|remarques|comment|comments',
  id: 'muselet id',
};

const HEADERS_BY_KIND: Record<ImportKind, Partial<Record<ImportField, string>>> = {
  items: ITEM_HEADERS,
  customers: CUSTOMER_HEADERS,
};

/** Drops accents, case, punctuation, units, linking words, and the [shop name] that Loyverse appends. */
export function normalizeHeader(header: Cell): string {
  const text = foldText(String(header).slice(0, MAX_NAME_LENGTH))
    .replace(/hors.(taxes?|tva)/, 'ht')
    .replace(/\./g, '')
    .replace(/\[(?!\W*(ht|ttc|(ex|in)cl vat)\b).*\]/, '');
  return (text.match(/[a-z0-9]+/g) ?? []).filter((word) => !IGNORED_WORDS.has(word)).join(' ');
}

/** Returns the field of each of `headers`, or null. No field is given to two columns. */
export function matchHeaders(kind: ImportKind, headers: readonly Cell[]): (ImportField | null)[] {
  const names = headers.map(normalizeHeader);
  const mapping = names.map((): ImportField | null => null);
  for (const [field, knownHeaders] of Object.entries(HEADERS_BY_KIND[kind])) {
    const match = knownHeaders.split('|').find((header) => names.includes(header));
    if (match !== undefined) mapping[names.indexOf(match)] = field as ImportField;
  }
  return mapping;
}

/** Returns -1 unless `headers` are those of a catalogue export. */
export function findExportedStockColumn(headers: readonly Cell[]): number {
  const knownHeaders = Object.values(EXPORTED_STOCK_LABELS).map(normalizeHeader);
  return headers.findIndex((header) => knownHeaders.includes(normalizeHeader(header)));
}
