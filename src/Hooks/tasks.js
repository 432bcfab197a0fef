import { listTasks } from '../API/tasks';
import { useCachedQuery } from './queries';

export const TASKS_QUERY_KEY = ['tasks'];

export const useTasksQuery = () =>
  useCachedQuery({ queryKey: TASKS_QUERY_KEY, request: listTasks });
