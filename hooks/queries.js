import { useState } from 'react';
import { readConflictLog } from '../db/conflicts';
import { readCrew } from '../db/crew';
import { findSameCustomer, searchCustomers } from '../db/customers';
import { readForecasts } from '../db/forecasts';
import {
  bookedJobCards,
  CARD_TOPICS,
  countJobs,
  jobCardsOfCustomer,
  searchJobCards,
} from '../db/jobCards';
import { photosOfJob } from '../db/photos';
import { findRecord } from '../db/rows';
import { readThread, THREAD_TOPICS } from '../db/thread';
import { useLive } from './useLive';

const PAGE_ROWS = 40;

/** A list that grows as it is scrolled, and starts short again when its arguments change. */
function usePaged(topics, query, ...args) {
  const search = JSON.stringify(args);
  const [grown, setGrown] = useState(null);
  const limit = grown?.search === search ? grown.limit : PAGE_ROWS;
  const rows = useLive(topics, query, ...args, limit);
  const hasMore = rows?.length >= limit;
  return { rows, hasMore, loadMore: () => hasMore && setGrown({ search, limit: limit * 2 }) };
}

export const useJobSearch = (text, filter) => usePaged(CARD_TOPICS, searchJobCards, text, filter);

export const useCustomerSearch = (text) => usePaged(CARD_TOPICS, searchCustomers, text);

export const useJobsOfCustomer = (customerId) =>
  usePaged(CARD_TOPICS, jobCardsOfCustomer, customerId);

export const useSameCustomer = ({ name, email, phone }) =>
  useLive(['customer'], findSameCustomer, name, email, phone);

export const useConflictLog = () => usePaged(['record'], readConflictLog);

export const useJobCounts = () => useLive(CARD_TOPICS, countJobs);

export const useBookedJobs = () => useLive(['job', 'customer'], bookedJobCards);

export const usePhotos = (jobId) => useLive(['photo'], photosOfJob, jobId);

export const useCrew = () => useLive(['crew'], readCrew);

export const useForecasts = () => useLive(['forecast'], readForecasts);

export const useThread = (jobId) => useLive(THREAD_TOPICS, readThread, jobId);

/** Null if there is no such record. */
export const useRecord = (entity, id) => useLive([entity], findRecord, entity, id);
