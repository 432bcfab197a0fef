import { useSelector } from 'react-redux';
import { listTasks } from '../API/tasks';
import { TASKS_QUERY_KEY } from '../Controllers/Queue/submissionCache';
import { selectUnsentItems } from '../Redux/queueSlice';
import { buildTaskList } from '../Utils/tasks';
import { useCasesQuery } from './cases';
import { useCachedQuery } from './queries';

export const useTasksQuery = () =>
  useCachedQuery({ queryKey: TASKS_QUERY_KEY, request: listTasks });

/** Returns the tasks of one case, or of all cases without caseNumber. */
export const useTasks = caseNumber => {
  const query = useTasksQuery();
  const cases = useCasesQuery().data?.items ?? [];
  const unsentItems = useSelector(selectUnsentItems);
  const tasks = (query.data?.items ?? []).filter(
    task => !caseNumber || task.caseNumber === caseNumber,
  );
  return { query, tasks: buildTaskList({ tasks, cases, unsentItems }) };
};
