import { api } from '@water/core';
import { NOIDA } from '../../../apps/server/test/support/market';
import type { Finder, ScreenGroup } from '../screen';
import { arrangeCast, trustedShop, withReview } from './cast';
import { startListening } from './steps';

const NARELA = { lat: 28.85, lon: 77.09 };

const BORDER = { lat: 28.585, lon: 77.322 };

const search = (words: string) => (finder: Finder) =>
  finder.page.getByRole('searchbox').fill(words);

const findPlace = (words: string) => (finder: Finder) =>
  finder.page.getByRole('textbox').fill(words);

// prettier-ignore
export const browsing: ScreenGroup = async (market) => {
  const cast = await arrangeCast(market);
  const as = cast.customer.person;
  await withReview(cast, true);
  await withReview(cast, false);
  const closed = await market.shop({ name: 'शीतल जल भंडार', lat: 28.62, isOpen: false });
  const trusted = await trustedShop(market);
  const newcomer = await market.person();
  const { label, line, lat, lon } = cast.customer.address;
  await as.call(api.createAddress, { label: `Near ${label}`, line, lat, lon, floor: 0, hasLift: true });
  const supplier = `/supplier/${cast.shop.id}`;
  const switchSupplier = async ({ page, tap, text }: Finder) => {
    await tap('browse.supplier.addSpoken');
    await text('browse.supplier.toCart').waitFor();
    await page.goto(`/app/supplier/${closed.id}`);
    await tap('browse.supplier.addSpoken');
  };
  const saveBlank = async ({ tap }: Finder) => {
    await tap('browse.pin.confirm');
    await tap('browse.address.save');
  };
  return [
    { name: 'home', as, path: '/home', shows: 'browse.card.atYourDoor', loads: true },
    { name: 'home, map', as, path: '/home', steps: ({ tap }) => tap('browse.map.show'), shows: 'browse.greeting' },
    { name: 'home, ranking', as, path: '/home', steps: ({ tap }) => tap('browse.sort.distance.label'), shows: 'browse.sort.unsponsored' },
    { name: 'home, floor', as: newcomer, path: '/home', steps: ({ text }) => text('orders.groundFloor').click(), shows: 'browse.door.title' },
    { name: 'home, no match', as, path: '/home', steps: search('zzzzqq'), shows: 'browse.noMatch.title' },
    { name: 'home, listening', as, path: '/home', steps: startListening, shows: 'browse.voice.listening' },
    { name: 'home, no microphone', as, path: '/home', steps: ({ tap }) => tap('browse.voice.title'), shows: 'browse.voice.denied' },
    { name: 'home, outside Delhi', as: newcomer, at: NOIDA, path: '/home', shows: 'browse.nowhere.unserved.title' },
    { name: 'home, at the border', as: newcomer, at: BORDER, path: '/home', shows: 'browse.border.title' },
    { name: 'home, nobody delivers', as: newcomer, at: NARELA, path: '/home', shows: 'browse.nowhere.nobody.title' },
    { name: 'home, location denied', as: newcomer, at: null, path: '/home', shows: 'browse.nowhere.denied.title' },
    { name: 'place', as, path: '/place', shows: 'browse.where.usePosition', loads: true },
    { name: 'place, guesses', as, path: '/place', steps: findPlace('shastri nagar'), shows: 'browse.place.guesses' },
    { name: 'place, outside Delhi', as, path: '/place', steps: findPlace('noida'), shows: 'browse.place.others' },
    { name: 'place, no match', as, path: '/place', steps: findPlace('999999'), shows: 'browse.place.none' },
    { name: 'supplier', as, path: supplier, shows: 'browse.trust.title', loads: true },
    { name: 'supplier, in the cart', as, path: supplier, steps: ({ tap }) => tap('browse.supplier.addSpoken'), shows: 'browse.supplier.toCart' },
    { name: 'supplier, every check', as, path: `/supplier/${trusted.id}`, shows: 'browse.trust.delivered' },
    { name: 'supplier, checks in full', as, path: `/supplier/${trusted.id}`, steps: ({ text }) => text('browse.trust.title').click(), shows: 'browse.trust.completed' },
    { name: 'supplier, closed', as, path: `/supplier/${closed.id}`, shows: 'browse.supplier.closedHint' },
    { name: 'supplier, second cart', as, path: supplier, steps: switchSupplier, shows: 'checkout.otherSupplier.title' },
    { name: 'supplier, gone', as, path: `/supplier/${as.id}`, shows: 'browse.gone.title' },
    { name: 'reviews', as, path: `${supplier}/reviews`, shows: 'browse.reviews.reply', loads: true },
    { name: 'reviews, report', as: newcomer, path: `${supplier}/reviews`, steps: ({ tap }) => tap('browse.report.spoken'), shows: 'browse.report.send' },
    { name: 'reviews, empty', as, path: `/supplier/${closed.id}/reviews`, shows: 'browse.reviews.none' },
    { name: 'addresses', as, path: '/addresses', shows: 'browse.address.makeDefault', loads: true },
    { name: 'addresses, empty', as: newcomer, path: '/addresses', shows: 'browse.address.none' },
    { name: 'address', as, path: `/addresses/${cast.customer.address.id}`, shows: 'browse.address.save', loads: true },
    { name: 'address, pin', as, path: '/addresses/new', shows: 'browse.pin.confirm' },
    { name: 'address, blank', as, path: '/addresses/new', steps: saveBlank, shows: 'browse.address.needsHouse' },
  ];
};
