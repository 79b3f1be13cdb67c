// Reads a job file (scripts/watch/job.ts), runs it on the Wear OS core and prints the results.
package app.senbon.wear.core

import com.google.gson.Gson
import java.io.File
import java.time.ZoneId

class Job(
    val recordings: List<List<DoubleArray>>,
    val scenarios: List<List<Step>>,
    val startTimeMs: Long,
    val timeZone: String,
)

class Step(val action: String, val value: Int, val text: String, val samples: List<DoubleArray>)

fun createSample(row: DoubleArray, offsetMs: Long = 0) = MotionSample(offsetMs + row[0].toLong(), row[1], row[2])

fun detectPunches(rows: List<DoubleArray>): List<Map<String, Any>> {
    val detector = PunchDetector()
    return rows.map { createSample(it) }.mapNotNull { sample ->
        detector.detectPunch(sample)?.let { mapOf("timeMs" to sample.timeMs, "phase" to it.name.lowercase()) }
    }
}

class ScenarioRunner(private val job: Job, private val directory: File) : WatchHost {
    private var timeMs = job.startTimeMs
    private var wrist = Wrist.LEFT
    private var sessionCount = 0
    private val messages = mutableListOf<String>()
    private var hapticCount = 0
    private var state = WatchState()
    private lateinit var controller: WatchController

    override fun getEpochMs() = timeMs

    override fun getTimeZone(): ZoneId = ZoneId.of(job.timeZone)

    override fun getWrist() = wrist

    override fun createSessionId() = "00000000-0000-4000-8000-00000000000${++sessionCount}"

    override fun sendMessage(text: String) {
        messages += text
    }

    override fun sendSession(text: String) = sendMessage(text)

    override fun playMilestoneHaptic() {
        hapticCount += 1
    }

    override fun onStateChanged(state: WatchState) {
        this.state = state
    }

    fun runSteps(steps: List<Step>): Map<String, Any> {
        directory.mkdirs()
        launch()
        steps.forEach(::runStep)
        return describeScreen() + mapOf(
            "needsMotion" to state.needsMotion,
            "pendingCount" to state.pendingSessionIds.size,
            "hapticCount" to hapticCount,
            "messages" to messages,
        )
    }

    private fun launch() {
        controller = WatchController(this, directory)
        state = controller.state
    }

    private fun runStep(step: Step) {
        when (step.action) {
            "relaunch" -> launch()
            "start" -> controller.startRun()
            "count" -> controller.changeCount(step.value)
            "stop" -> controller.stopRun()
            "dismiss" -> controller.dismissSummary()
            "link" -> controller.setLinked(true)
            "wrist" -> wrist = Wrist.entries.first { it.code == step.text }
            "command" -> controller.sendCommand(Command.valueOf(step.text.uppercase()))
            "receive" -> controller.handleMessage(step.text)
            "clearMessages" -> messages.clear()
            "writeEmptyFile" -> File(directory, step.text).writeText("")
            "deleteFile" -> File(directory, step.text).delete()
            "wait" -> {
                timeMs += step.value
                controller.handleTimer()
            }
            "motion" -> for (sample in step.samples.map { createSample(it, timeMs) }) {
                timeMs = sample.timeMs
                controller.handleMotion(sample)
            }
            else -> error("Unknown step action: ${step.action}")
        }
    }

    private fun describeScreen(): Map<String, Any> = when (val screen = state.screen) {
        Screen.Home -> mapOf("screen" to "home")
        is Screen.Running -> mapOf(
            "screen" to "run",
            "count" to screen.run.count,
            "hasSaveFailed" to screen.hasSaveFailed,
        )
        is Screen.Summary -> mapOf("screen" to "summary", "count" to screen.run.count)
        is Screen.Phone -> mapOf(
            "screen" to "phoneSession",
            "count" to screen.session.count,
            "status" to screen.session.status.name.lowercase(),
        )
    }
}

fun main(arguments: Array<String>) {
    val (jobFile, storageDirectory) = arguments.map(::File)
    val job = Gson().fromJson(jobFile.readText(), Job::class.java)
    val scenarioResults = job.scenarios.mapIndexed { index, steps ->
        ScenarioRunner(job, File(storageDirectory, "$index")).runSteps(steps)
    }
    print(Gson().toJson(mapOf("recordings" to job.recordings.map(::detectPunches), "scenarios" to scenarioResults)))
}
