package httpapi

import "github.com/gofiber/fiber/v2"

func registerEventStream(*fiber.App, *Services) {}
