package httpapi

import (
	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
)

// socketBufferBytes holds any message of the protocol; the default would take 8 KB per socket.
const socketBufferBytes = 512

// registerEventStream accepts any Origin: the token is in the first message, never in a cookie.
func registerEventStream(app *fiber.App, services *Services) {
	app.Get("/events", websocket.New(func(connection *websocket.Conn) { services.LiveHub.ServeSocket(connection.Conn) }, websocket.Config{
		ReadBufferSize: socketBufferBytes, WriteBufferSize: socketBufferBytes,
	}))
}
