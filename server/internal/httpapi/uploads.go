package httpapi

import "github.com/gofiber/fiber/v2"

// SubmissionServices are the services behind uploads and change reports.
type SubmissionServices struct{}

func configureUploads(*fiber.App, *Services) {}
