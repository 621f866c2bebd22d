import type { Retailer } from '../services/types';

/** No retailer has a public cart link, so each item opens as a search. */
const SEARCH_URL_PREFIXES: Record<Retailer, string> = {
  coupang: 'https://www.coupang.com/np/search?q=',
  kurly: 'https://www.kurly.com/search?sword=',
  ssg: 'https://www.ssg.com/search.ssg?query=',
  lotteMart: 'https://lottemartzetta.com/products/search?q=',
  homeplus: 'https://front.homeplus.co.kr/search?entry=direct&keyword=',
  naverShopping: 'https://search.shopping.naver.com/search/all?query=',
};

export const RETAILERS = Object.keys(SEARCH_URL_PREFIXES) as Retailer[];

export function buildSearchUrl(retailer: Retailer, query: string): string {
  return SEARCH_URL_PREFIXES[retailer] + encodeURIComponent(query);
}
