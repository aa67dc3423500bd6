import { sql } from 'drizzle-orm';
import { formerNumbers } from '../../accounts/tables';
import { products } from '../../catalogue/tables';
import { coupons } from '../../coupons/tables';
import { invoiceCounters, invoiceSeries } from '../../orders/tables';
import { importedGeography } from '../../places/tables';
import { settings } from '../../settings/tables';
import { dailySales } from '../../statements/tables';
import { suppliers } from '../../suppliers/tables';
import { trackRecords } from '../../track-record/tables';
import { supplierDocuments, supplierEvents } from '../../vetting/tables';
import { classify } from './classify';
import { concerning, isTheirPhone, isTheirSoleSupplier, isThem } from './links';

const shops = classify(suppliers, {
  // prettier-ignore
  plain: [
    'id', 'sequence', 'serviceRadiusKm', 'floorRatePaise', 'freeFloors', 'isOpen', 'status',
    'cityCode', 'fssaiExpiresOn', 'ratingScore', 'canPricePaise', 'bottlePricePaise', 'openMinutes',
    'openRanges', 'brands', 'offers', 'cheapestOffers', 'listingVersion', 'typicalMinutes',
    'starCounts', 'hours', 'deliveryWindows', 'emptiesTerms', 'canDepositPaise',
    'revision', 'licenceNoticesSent',
    'licenceNoticeOn', 'labNoticesSent', 'labNoticeOn', 'raters', 'raterStars',
    'upiLinkWorks', 'createdAt',
  ],
  personal: ['carePhone', 'upiId', 'labReport', 'checks', 'requestedChanges', 'waitingSince'],
  kept: ['name', 'searchTerms', 'fssaiNumber', 'addressLine', 'lat', 'lon', 'position', 'area'],
  holdings: [
    {
      kind: 'shop',
      whose: isTheirSoleSupplier(suppliers.id),
      erase: ['carePhone', 'upiId', 'labReport', 'checks', 'requestedChanges', 'waitingSince'],
      download: {
        section: 'shop',
        columns: ['name', 'addressLine', 'carePhone', 'fssaiNumber', 'upiId', 'labReport'],
      },
    },
    { kind: 'records', whose: isTheirPhone(suppliers.carePhone), erase: ['carePhone'] },
    {
      kind: 'records',
      whose: (
        subject,
      ) => sql`${concerning(suppliers.id, 'workplace')(subject)} and ${suppliers.carePhone} in (
        select ${formerNumbers.phone} from ${formerNumbers} where ${formerNumbers.userId} = ${subject.id})`,
      erase: ['carePhone'],
    },
  ],
  freeText: [{ column: 'emptiesTerms', about: concerning(suppliers.id, 'workplace') }],
});

const papers = classify(supplierDocuments, {
  plain: ['supplierId', 'kind', 'stage', 'contentType', 'uploadedAt'],
  personal: ['content'],
  holdings: [
    {
      kind: 'shop',
      whose: isTheirSoleSupplier(supplierDocuments.supplierId),
      erase: 'rows',
      download: { section: 'shopPapers', columns: ['kind', 'stage', 'uploadedAt'] },
    },
  ],
});

const approvalSteps = classify(supplierEvents, {
  plain: ['id', 'sequence', 'supplierId', 'kind', 'at'],
  personal: ['actorId', 'reason'],
  holdings: [
    {
      kind: 'records',
      whose: isThem(supplierEvents.actorId),
      erase: ['actorId', 'reason'],
      leavesMark: 'reason',
    },
    {
      kind: 'notes',
      whose: isTheirSoleSupplier(supplierEvents.supplierId),
      erase: ['reason'],
      leavesMark: 'reason',
    },
  ],
  freeText: [
    {
      column: 'reason',
      writtenAt: supplierEvents.at,
      about: concerning(supplierEvents.supplierId, 'supplier'),
    },
  ],
});

export const marketTables = [
  shops,
  papers,
  approvalSteps,
  classify(settings, {
    // prettier-ignore
    plain: [
      'id', 'mode', 'secretId', 'platformFeePaise', 'servedCities', 'operatorName',
      'grievanceContact', 'terms', 'termsInHindi',
    ],
    // A customer who shares the grievance officer's name must not strike it out.
    freeText: (['grievanceContact', 'terms', 'termsInHindi'] as const).map((column) => ({
      column,
      about: ({ role }) => (role === 'admin' ? sql`true` : null),
    })),
  }),
  classify(products, {
    // prettier-ignore
    plain: [
      'id', 'sequence', 'supplierId', 'brand', 'kind', 'sizeMl', 'unitPricePaise', 'inStock',
      'draftStock', 'active',
    ],
  }),
  classify(coupons, {
    // prettier-ignore
    plain: [
      'code', 'title', 'kind', 'value', 'maxDiscountPaise', 'minOrderPaise', 'validFrom', 'validTo',
      'perUserLimit', 'totalLimit', 'active', 'isPublic',
    ],
  }),
  classify(trackRecords, {
    plain: ['supplierId', 'orders', 'customers', 'delivered', 'upheld', 'typicalMinutes', 'dueAt'],
  }),
  classify(importedGeography, { plain: ['id', 'boundary', 'places'] }),
  classify(dailySales, {
    plain: ['supplierId', 'day', 'orders', 'salesPaise', 'feesPaise', 'discountsPaise'],
  }),
  classify(invoiceCounters, { plain: ['supplierId', 'year', 'series', 'issued'] }),
  classify(invoiceSeries, { plain: ['number'] }),
];
