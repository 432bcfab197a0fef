package reminder_test

import (
	"github.com/stretchr/testify/require"

	"bluebonnetbenefits.org/server/internal/testenv"
)

// Each user has two cases. Certification periods end evenly over 180 days, and every second user's
// cases have an agency due date 15 days earlier, so 1 case in 45 has a reminder on any day.
var seedStatements = []string{
	`INSERT INTO users (id, username, password_hash, email, email_verified, access_level, person_id, first_name, paperless, language, created_at)
	SELECT lpad(to_hex(n), 32, '0')::uuid, 'user' || n, '', 'user' || n || '@example.org', true, 'full', 'person', '', false, 'en', now()
	FROM generate_series(0, CAST(@caseCount AS int) / 2) AS n`,

	`INSERT INTO cases (case_number, version, program, status, period, cert_end_date, renewal_due_date, renewal_submitted,
		members, self_person_ids, representative_ids, synced_at, next_reminder_date)
	SELECT (100000000 + n)::text, 1, 'SNAP', 'active', 'monthly', end_date, due_date, false, '[]', '["person"]', '[]', now(),
		(SELECT min(day) FROM unnest(ARRAY[end_date - 60, end_date - 30, end_date - 7, due_date - 7, due_date - 1]) AS day WHERE day >= today)
	FROM generate_series(0, CAST(@caseCount AS int) - 1) AS n, CAST(@today AS date) AS today,
		LATERAL (SELECT today + n / 4 % 180 AS end_date) AS period,
		LATERAL (SELECT CASE WHEN n % 4 < 2 THEN end_date - 15 END AS due_date) AS renewal`,

	`INSERT INTO case_links (id, user_id, case_number, role, verified, linked_at)
	SELECT lpad(to_hex(n), 32, '0')::uuid, lpad(to_hex(n / 2), 32, '0')::uuid, (100000000 + n)::text, 'self', true, now()
	FROM generate_series(0, CAST(@caseCount AS int) - 1) AS n`,
}

func seedCases(env *testenv.Env, caseCount int) {
	env.T.Helper()
	for _, statement := range seedStatements {
		require.NoError(env.T, env.App.DB.Exec(statement, map[string]any{"caseCount": caseCount, "today": *env.GetDate(0)}).Error)
	}
	require.NoError(env.T, env.App.DB.Exec("ANALYZE users, cases, case_links").Error)
}
