import type { HeaderPatterns } from './format';

/** Headers in shops' own sheets. They include every label in `IMPORT_FIELD_LABELS`. */
// prettier-ignore
export const COMMON_HEADERS: HeaderPatterns = {
  name: ['name', 'product name', 'productname', 'item name', 'product title', 'title', 'product', 'item', 'nombre',
    'producto', 'nom', 'produit', 'nome', 'naam', 'bezeichnung', 'artikelname', 'naziv', 'nazwa'],
  price: ['price', 'selling price', 'sell price', 'retail price', 'regular price', 'sales price', 'unit price',
    'price each', 'retail', 'precio', 'pvp', 'prix', 'preis', 'prezzo', 'preco', 'prijs', 'cijena', 'cena'],
  sku: ['sku', 'product code', 'item code', 'stock code', 'item number', 'item no', 'article number', 'code', 'plu',
    'reference', 'ref', 'codigo', 'artikelnummer', 'sifra'],
  stock: ['stock on shelf', 'stock', 'stock quantity', 'stock qty', 'stock level', 'on hand', 'quantity on hand',
    'qty on hand', 'inventory', 'quantity', 'qty', 'in stock', 'count', 'existencias', 'bestand', 'voorraad'],
  category: ['category', 'categories', 'category name', 'product category', 'department', 'dept', 'aisle', 'group',
    'categoria', 'categorie', 'kategorie', 'kategorija', 'kategoria'],
  barcodes: ['barcodes', 'barcode', 'bar code', 'ean', 'ean13', 'ean 13', 'upc', 'gtin', 'codigo de barras'],
  description: ['description', 'product description', 'long description', 'descripcion', 'beschreibung'],
  brand: ['brand', 'brand name', 'manufacturer', 'marca', 'marque', 'marke'],
  packSize: ['pack size', 'size', 'net weight', 'net content'],
  unit: ['unit', 'unit of measure', 'uom', 'sold by', 'per', 'unidad', 'einheit'],
  pricePerKg: ['price per kg', 'price per kilo', 'price kg', 'per kg'],
  sellByWeight: ['sold by weight', 'sell by weight', 'by weight', 'weighed'],
  step: ['weight step'],
  cost: ['cost', 'cost price', 'unit cost', 'purchase price', 'buy price', 'wholesale price', 'coste'],
  taxRate: ['tax rate', 'vat rate', 'gst rate', 'sales tax', 'vat', 'tax', 'gst', 'iva', 'tva', 'mwst', 'btw', 'pdv'],
  isTaxable: ['taxable', 'taxed', 'charge tax'],
  allergens: ['allergens', 'allergen', 'allergy advice'],
  lowStock: ['low stock', 'low stock threshold', 'reorder level', 'reorder point', 'min stock', 'minimum stock'],
  shelf: ['shelf location', 'shelf', 'location', 'bin'],
  active: ['shown in shop', 'active', 'published', 'visible', 'enabled', 'status'],
  imageUrls: ['pictures', 'picture', 'images', 'image', 'image url', 'image urls', 'image link', 'photo'],
  typeName: ['product type name'],
  bundleItems: ['bundle items'],
};
