package main

import (
	"bytes"
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"os"
	"slices"
	"strings"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/jsonclient"
)

// verifyRestore follows the procedure in docs/deployment.md, into another PostgreSQL and directory, and destroys the originals.
func verifyRestore(ctx context.Context, c *cluster, u *user) error {
	dumpPath, blobPath := c.getPath("database.dump"), c.getPath("restored-blobs")
	if err := runCommand(c.postgres.buildCommand(ctx, "pg_dump", "--format=custom", "--file", dumpPath, c.postgres.url)); err != nil {
		return err
	}
	if err := os.CopyFS(blobPath, os.DirFS(c.blobs.dataPath)); err != nil {
		return err
	}
	c.postgres.kill()
	if err := os.RemoveAll(c.blobs.dataPath); err != nil {
		return err
	}
	restored, err := startPostgres(ctx, c.processGroup, "restored-postgres")
	if err != nil {
		return err
	}
	if err := runCommand(restored.buildCommand(ctx, "pg_restore", "--no-owner", "--exit-on-error", "--dbname", restored.url, dumpPath)); err != nil {
		return err
	}
	variables := []string{"DATABASE_URL=" + restored.url, "BLOB_URL=file://" + blobPath, "REDIS_NAMESPACE=restored"}
	if err := verifyWrongKeyRefusal(ctx, c, variables); err != nil {
		return err
	}
	server, err := c.startService(ctx, "restored-serve", "serve", variables...)
	if err != nil {
		return err
	}
	return verifyPages(ctx, server.apiURL, u)
}

func verifyWrongKeyRefusal(ctx context.Context, c *cluster, variables []string) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	variables = slices.Concat(variables, []string{"SECRET_KEY=" + rand.Text() + rand.Text(), "LISTEN_ADDRESS=127.0.0.1:0"})
	for _, subcommand := range []string{"serve", "worker"} {
		if result := fmt.Sprint(c.runSubcommand(ctx, subcommand, variables...)); !strings.Contains(result, "SECRET_KEY differs") {
			return fmt.Errorf("%s did not refuse another SECRET_KEY: %s", subcommand, result)
		}
	}
	return nil
}

// verifyPages signs in with the password and compares every page that u sent.
func verifyPages(ctx context.Context, apiURL string, u *user) error {
	var session httpapi.Session
	if err := jsonclient.New(apiURL, "").SendJSON(ctx, http.MethodPost, "/auth/login", jsonObject{"username": u.username, "password": password}, &session); err != nil {
		return err
	}
	for _, sent := range u.submissions {
		for index, expected := range sent.pages {
			page, err := downloadBody(ctx, fmt.Sprintf("%s/uploads/%s/pages/%d", apiURL, sent.ID, index+1), session.Token)
			if err != nil {
				return err
			}
			if !bytes.Equal(page, expected) {
				return fmt.Errorf("page %d of upload %s differs from what was sent", index+1, sent.ID)
			}
		}
	}
	return nil
}
