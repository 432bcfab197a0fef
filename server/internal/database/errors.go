package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// transientStatePrefixes are the SQLSTATEs of a connection failure, a deadlock, exhausted
// resources, a shutdown or cancellation, and a write to a standby during a failover.
var transientStatePrefixes = []string{"08", "40", "53", "57", "25006"}

// connectionErrors are what a query returns when its connection breaks or its deadline passes.
var connectionErrors = []error{driver.ErrBadConn, pgconn.ErrConnClosed, sql.ErrTxDone, io.ErrUnexpectedEOF, context.DeadlineExceeded}

// IsUnavailable reports whether a query failed because of the state of PostgreSQL, so that a retry may succeed.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(transientStatePrefixes, func(prefix string) bool { return strings.HasPrefix(serverError.Code, prefix) })
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
