import com.cuelamp.lockscreen.outbox.ClockOutOutbox
import com.cuelamp.lockscreen.outbox.ClockOutRequest
import com.cuelamp.lockscreen.outbox.ClockOutSender
import java.io.File

/**
 * Runs one operation per process, as Android does when the app is closed. Arguments after the outbox directory:
 *
 *     tap SHIFT_ID SCOPE TAPPED_AT_MS URL BODY [HEADER_NAME HEADER_VALUE]...
 *     send TOKEN
 *     remove SHIFT_ID
 *     list
 */
fun main(args: Array<String>) {
    val outbox = ClockOutOutbox(File(args[0]))
    val operands = args.drop(2)
    when (val command = args[1]) {
        "tap" -> recordTap(outbox, operands)
        "send" -> print(ClockOutSender(outbox).sendOutbox(operands[0]).values.joinToString())
        "remove" -> outbox.removeEntry(operands[0])
        "list" -> print(encodeEntries(outbox))
        else -> error("Unknown command: $command")
    }
}

private fun recordTap(outbox: ClockOutOutbox, operands: List<String>) {
    val (shiftId, scope, tappedAtMs, url, body) = operands
    val headers = operands.drop(5).chunked(2).associate { (name, value) -> name to value }
    outbox.recordTap(shiftId, scope, ClockOutRequest(url, headers, body), tappedAtMs.toLong())
}

private fun encodeEntries(outbox: ClockOutOutbox): String =
    outbox.listEntries().joinToString(prefix = "[", postfix = "]") {
        """{"shiftId":"${it.shiftId}","scope":${it.scope},"tappedAt":"${it.tappedAt}","isSent":${it.isSent}}"""
    }
